import BookOpen from 'lucide-react-native/icons/book-open';
import Cpu from 'lucide-react-native/icons/cpu';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from '../atoms/IconTile';

const FIELD_TILES = {
  nursing: { icon: Stethoscope, tone: 'success' },
  teaching: { icon: BookOpen, tone: 'warning' },
  government: { icon: Landmark, tone: 'info' },
  law: { icon: Scale, tone: 'tutor' },
  engineering: { icon: Cpu, tone: 'info' },
  admission: { icon: GraduationCap, tone: 'warning' },
  socialWork: { icon: HeartHandshake, tone: 'tutor' },
} satisfies Record<string, IconTileProps>;

interface ExamIconTileProps {
  field: keyof typeof FIELD_TILES;
  size?: IconTileProps['size'];
}

export function ExamIconTile({ field, size }: ExamIconTileProps): ReactElement {
  return <IconTile {...FIELD_TILES[field]} size={size} />;
}
