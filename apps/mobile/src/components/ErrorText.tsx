import type { ReactNode } from 'react';
import { errorMessage } from '../i18n/error-message';
import { Text } from './Text';

interface ErrorTextProps {
  error: unknown;
  onStage?: boolean;
}

/** The sentence for an error, or nothing while there is none. */
export function ErrorText({ error, onStage = false }: ErrorTextProps): ReactNode {
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color={onStage ? 'stageRed' : 'red'}>
      {errorMessage(error)}
    </Text>
  );
}
