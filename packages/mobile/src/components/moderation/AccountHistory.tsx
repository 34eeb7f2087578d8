// The sections of Account review that list frequent confirmers and past actions.

import type {
  AccountReview,
  ModerationAction,
  ModerationRecord,
} from '@hereabouts/shared';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, joinParts } from '../../helpers/format/formatText';
import { formatAge } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import type { Tone } from '../../theme/colors';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { AccountLink } from './AccountLink';

const COLLAPSED_ROW_COUNT = 4;

const ACTION_APPEARANCES: Record<
  ModerationAction,
  { label: string; icon: LucideIcon; tone: Tone }
> = {
  hide: { label: 'hidden', icon: EyeOff, tone: 'warning' },
  restore: { label: 'restored', icon: RotateCcw, tone: 'primary' },
  dismiss: { label: 'reports dismissed', icon: Check, tone: 'unverified' },
  suspend_author: { label: 'suspended', icon: UserX, tone: 'disputed' },
  ban: { label: 'banned', icon: Ban, tone: 'disputed' },
  reinstate: { label: 'reinstated', icon: UserCheck, tone: 'verified' },
};

const TARGET_LABELS: Record<ModerationRecord['target_type'], string> = {
  post: 'Post',
  update: 'Update',
  question: 'Question',
  answer: 'Answer',
  account: 'Account',
};

function ActionRow({ record }: { record: ModerationRecord }) {
  const { action, target_type, moderator, created_at } = record;
  const { label, icon, tone } = ACTION_APPEARANCES[action];
  const clock = useClock();

  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={`${TARGET_LABELS[action === 'suspend_author' ? 'account' : target_type]} ${label}`}
      subtitle={joinParts([
        moderator && `@${moderator.handle}`,
        formatAge(created_at, clock),
      ])}
    />
  );
}

interface CollapsibleRowsProps {
  emptyText: string;
  children: ReactElement[];
}

function CollapsibleRows({ emptyText, children }: CollapsibleRowsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = isExpanded ? children : children.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <RowGroup>
      {rows}
      {rows.length === 0 && (
        <Row title={emptyText} titleColor="secondaryText" />
      )}
      {rows.length < children.length && (
        <Row
          title={`Show ${children.length - rows.length} more`}
          titleColor="primary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

export function AccountHistory({ account }: { account: AccountReview }) {
  return (
    <>
      <Section title="Confirmed 3 or more of their posts">
        <CollapsibleRows emptyText="Nobody">
          {account.frequent_confirmers.map(confirmer => (
            <AccountLink
              key={confirmer.id}
              account={confirmer}
              detail={formatCount(confirmer.confirmed_post_count, 'post')}
              style={styles.confirmer}
            />
          ))}
        </CollapsibleRows>
      </Section>
      <Section title="Past actions">
        <CollapsibleRows emptyText="None so far">
          {account.actions.map(record => (
            <ActionRow key={record.id} record={record} />
          ))}
        </CollapsibleRows>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  confirmer: { gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
});
