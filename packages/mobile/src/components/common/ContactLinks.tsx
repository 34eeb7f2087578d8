// Renders the phone numbers and e-mail addresses in `contactText` as links. Use
// it inside an AppText.

import { Linking, StyleSheet, Text } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { useTheme } from '../../context/ThemeContext';
import { splitContactLinks } from '../../helpers/updates/splitContactLinks';

export function ContactLinks({ contactText }: { contactText: string }) {
  const { colors } = useTheme();
  const { showWarning } = useFeedback();

  return splitContactLinks(contactText).map(({ text, url }, index) =>
    url === null ? (
      text
    ) : (
      <Text
        key={index}
        role="link"
        style={[styles.link, { color: colors.primary }]}
        onPress={() =>
          void Linking.openURL(url).catch(() =>
            showWarning(`No app on this phone can reach ${text}.`)
          )
        }
      >
        {text}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
