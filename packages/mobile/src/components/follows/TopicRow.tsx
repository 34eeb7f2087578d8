// A post category with its Follow button.

import type { Category, Follow } from '@hereabouts/shared';
import { POST_KINDS } from '../../config/postKinds';
import { Row } from '../common/Row';
import { CategoryIcon } from '../post/CategoryIcon';
import { FollowToggle } from './FollowToggle';

interface TopicRowProps {
  topic: Category;
  follows: Follow[];
}

export function TopicRow({ topic, follows }: TopicRowProps) {
  const { label } = POST_KINDS[topic];
  const storedFollow = follows.find(
    item => item.target_type === 'topic' && item.topic === topic
  );

  return (
    <Row
      title={label}
      leading={<CategoryIcon category={topic} size={36} />}
      trailing={
        <FollowToggle
          target={{ target_type: 'topic', topic }}
          name={label}
          followId={storedFollow?.id}
        />
      }
    />
  );
}
