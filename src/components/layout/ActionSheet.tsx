import type { ReactElement } from 'react';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  actions: SheetAction[];
  /** Also called before an action's `onPress`. */
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <Row
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
