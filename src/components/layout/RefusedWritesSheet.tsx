import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeWrite } from '../../api/sendWrite';
import { useQueuedWrites } from '../../api/writeHooks';
import { useSession } from '../../auth/SessionContext';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Sheet } from './Sheet';

/** Lists each refused write with its cause, to be sent again or discarded. */
export function RefusedWritesSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { writeQueue } = useSession();
  const refusedWrites = useQueuedWrites().filter(entry => entry.state === 'refused');
  return (
    <Sheet title={t('sync.refusedTitle')} onClose={onClose}>
      {refusedWrites.map(({ id, write, errorCode = 'unknown' }) => (
        <Card key={id}>
          <Row
            title={describeWrite(write)}
            actions={
              <>
                <IconButton
                  variant="plain"
                  icon="refresh"
                  accessibilityLabel={t('common.retry')}
                  onPress={() => writeQueue.retryWrite(id)}
                />
                <IconButton
                  variant="plain"
                  icon="trash-outline"
                  color="danger"
                  accessibilityLabel={t('common.discard')}
                  onPress={() => writeQueue.cancelWrite(id)}
                />
              </>
            }
          >
            <Text variant="secondary" color="danger">
              {t(`errors.${errorCode}`)}
            </Text>
          </Row>
        </Card>
      ))}
    </Sheet>
  );
}
