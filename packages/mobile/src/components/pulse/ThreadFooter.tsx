// Renders AnswerComposer, or the unmet requirement for answering.

import {
  MAX_POSITION_ACCURACY_M,
  type PulseQuestion,
} from '@hereabouts/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import { useLocation } from '../../context/LocationContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';
import { measureAnswerRange } from '../../helpers/pulse/questionStatus';
import { usePrecisePosition } from '../../hooks/area/usePrecisePosition';
import { useRemainingMs } from '../../hooks/pulse/useThread';
import { Button } from '../common/Button';
import { FeatureRow } from '../common/FeatureRow';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { AnswerComposer } from './AnswerComposer';

export function ThreadFooter({ question }: { question: PulseQuestion }) {
  const { user } = useSession();
  const { fix, failure } = useLocation();
  const { formatDistance, formatRadius } = useDistanceFormat();
  const { runAsMember } = useMemberAction();
  const readPosition = usePrecisePosition();
  const isClosed = useRemainingMs(question) === 0;

  if (question.hidden_status)
    return <HiddenNotice type="question" status={question.hidden_status} />;
  if (isClosed)
    return (
      <FeatureRow
        icon={Lock}
        tone="unverified"
        title="This question has closed"
        description="No more answers can be added."
      />
    );
  if (!fix || fix.accuracyM > MAX_POSITION_ACCURACY_M) {
    return (
      <Button
        label={
          failure === 'timeout'
            ? 'Find my position to answer'
            : `Turn on ${fix ? 'precise ' : ''}location to answer`
        }
        icon={LocateFixed}
        variant="secondary"
        size="small"
        onPress={() => void readPosition()}
      />
    );
  }

  const { distanceM, isInRange } = measureAnswerRange(question, fix.position);
  if (!isInRange) {
    return (
      <FeatureRow
        icon={Footprints}
        tone="warning"
        title="Get closer to answer"
        description={`${formatDistance(distanceM)} away. The limit is ${formatRadius(question.radius_m)}.`}
      />
    );
  }
  if (!user?.handle)
    return <Button label="Sign in to answer" onPress={runAsMember} />;
  return <AnswerComposer questionId={question.id} />;
}
