// The Ask screen. Renders AskForm and opens the new question's thread.

import { ScrollView, StyleSheet } from 'react-native';
import { MissingArea } from '../../components/area/MissingArea';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { AskForm } from '../../components/pulse/AskForm';
import { useLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import type { StackScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme/metrics';

export function AskScreen({ navigation }: StackScreenProps<'Ask'>) {
  const { center } = useSearchArea();
  const initialPosition = useLocation().fix?.position ?? center;

  function openThread(questionId: string) {
    if (navigation.isFocused())
      navigation.replace('PulseThread', { questionId });
  }

  return (
    <Screen>
      <ScreenHeader title="Ask" isModal />
      {initialPosition ? (
        <AskForm
          initialPosition={initialPosition}
          onAsked={question => openThread(question.id)}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.fallback}>
          <MissingArea skeleton={<Skeleton />} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fallback: { padding: SPACING.lg },
});
