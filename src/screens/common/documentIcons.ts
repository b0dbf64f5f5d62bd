import type { LucideIcon } from 'lucide-react-native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { LegalDocumentName } from '../../navigation/routes/legalRoutes';

export const DOCUMENT_ICONS: Record<LegalDocumentName, LucideIcon> = {
  disclaimer: Stethoscope,
  privacy: LockKeyhole,
  terms: ScrollText,
};
