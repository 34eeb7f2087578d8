// A queue item's report and auto-flag reasons, reporters and `hidden_by` label.

import {
  REPORT_REASONS,
  type HiddenBy,
  type ModerationItem,
} from '@hereabouts/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { StyleSheet, View } from 'react-native';
import { FLAG_REASON_LABELS } from '../../config/flagReasons';
import { useTheme } from '../../context/ThemeContext';
import { formatCount } from '../../helpers/format/formatText';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { IconLabel } from '../common/IconLabel';
import { AccountLink } from './AccountLink';

const HIDDEN_BY_LABELS: Record<HiddenBy, string> = {
  reports: 'Hidden by reports until you decide',
  moderator: 'Hidden by a moderator',
};

export function QueueItemReasons({ item }: { item: ModerationItem }) {
  const { colors } = useTheme();
  if (item.reasons.length === 0 && !item.hidden_by) return null;

  return (
    <View style={[styles.box, { backgroundColor: colors.background }]}>
      {item.reasons.map(({ reason, report_count }) => {
        const isReport = REPORT_REASONS.some(name => name === reason);
        return (
          <View key={reason} accessible style={styles.reason}>
            <IconLabel
              icon={isReport ? Flag : ScanSearch}
              label={FLAG_REASON_LABELS[reason]}
              color={isReport ? 'disputed' : 'warning'}
            />
            <AppText variant="meta" color="secondaryText">
              {isReport ? formatCount(report_count, 'report') : 'Auto-flagged'}
            </AppText>
          </View>
        );
      })}
      {item.hidden_by && (
        <IconLabel icon={EyeOff} label={HIDDEN_BY_LABELS[item.hidden_by]} />
      )}
      {item.reporters.length > 0 && (
        <View style={[styles.reporters, { borderColor: colors.border }]}>
          <AppText variant="meta" color="secondaryText">
            Reported by
          </AppText>
          {item.reporters.map(reporter => (
            <AccountLink key={reporter.id} account={reporter} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  reporters: {
    marginTop: SPACING.xs,
    marginBottom: -6,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
  reason: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
