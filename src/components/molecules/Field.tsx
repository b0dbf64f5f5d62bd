import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { useAnnouncement } from '../atoms/useAnnouncement';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string | null;
  counter?: ReactNode;
  children: ReactNode;
}

/** Puts a label above a form control, and its error or hint below. */
export function Field({ label, hint, error, counter, children }: FieldProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label || counter ? (
        <Row align="flex-end">
          <Text variant="captionStrong" style={styles.label}>
            {label}
          </Text>
          {counter}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: 6 },
  label: { flex: 1 },
}));
