import type { LucideIcon } from 'lucide-react-native';

/** A button whose look is decided by the component that shows it. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isLoading?: boolean;
}
