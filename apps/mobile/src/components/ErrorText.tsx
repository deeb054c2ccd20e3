import type { ReactNode } from 'react';
import { errorMessage } from '../i18n/error-message';
import { AnnouncedText } from './AnnouncedText';

interface ErrorTextProps {
  error: unknown;
  onStage?: boolean;
}

/** The sentence for an error, or nothing while there is none. */
export function ErrorText({ error, onStage = false }: ErrorTextProps): ReactNode {
  if (!error) return null;
  return (
    <AnnouncedText variant="caption" color={onStage ? 'stageRed' : 'red'}>
      {errorMessage(error)}
    </AnnouncedText>
  );
}
