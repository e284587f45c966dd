import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ErrorCode } from '../../api/errors';
import { describeWrite } from '../../api/sendWrite';
import { useQueuedWrites } from '../../api/writeHooks';
import { useSession } from '../../auth/SessionContext';
import { spacing } from '../../styles/tokens';
import { ButtonPair } from '../common/ButtonPair';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Sheet } from './Sheet';

const RETRYABLE_ERROR_CODES: ErrorCode[] = [
  'conflict',
  'internal_error',
  'limit_exceeded',
  'unknown',
];

/** Lists each refused write with its cause, to be sent again or discarded. */
export function RefusedWritesSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { writeQueue } = useSession();
  const refusedWrites = useQueuedWrites().filter(entry => entry.state === 'refused');
  return (
    <Sheet title={t('sync.refusedTitle')} onClose={onClose}>
      {refusedWrites.map(({ id, write, errorCode = 'unknown' }) => (
        <Card key={id} style={styles.card}>
          <Text variant="rowTitle" numberOfLines={4} selectable>
            {describeWrite(write)}
          </Text>
          <Text variant="secondary" color="danger">
            {t(`errors.${errorCode}`)}
          </Text>
          <ButtonPair
            secondary={
              RETRYABLE_ERROR_CODES.includes(errorCode)
                ? { label: t('common.retry'), onPress: () => writeQueue.retryWrite(id) }
                : undefined
            }
            danger={{ label: t('common.discard'), onPress: () => writeQueue.cancelWrite(id) }}
          />
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });
