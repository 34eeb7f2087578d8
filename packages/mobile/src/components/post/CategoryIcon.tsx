// A category's IconTile in the category's colors.

import type { Category } from '@hereabouts/shared';
import { POST_KINDS } from '../../config/postKinds';
import { useTheme } from '../../context/ThemeContext';
import { IconTile } from '../common/IconTile';

interface CategoryIconProps {
  category: Category;
  size?: number;
}

export function CategoryIcon({ category, size = 30 }: CategoryIconProps) {
  const { categoryColors } = useTheme();

  return (
    <IconTile
      icon={POST_KINDS[category].icon}
      size={size}
      tone={categoryColors[category]}
    />
  );
}
