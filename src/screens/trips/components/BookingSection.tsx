import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Icon, type IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Row } from '../../../components/common/Row';
import { Section } from '../../../components/common/Section';

const ICONS_BY_KIND = {
  flight: 'airplane-outline',
  hotel: 'bed-outline',
  document: 'ticket-outline',
} satisfies Record<string, IconName>;

interface Props {
  kind: keyof typeof ICONS_BY_KIND;
  title: string;
  isEmpty: boolean;
  onAdd(): void;
  children: ReactNode;
}

/** A section with Add beside its title, or as its only row while it is empty. */
export function BookingSection({ kind, title, isEmpty, onAdd, children }: Props): ReactElement {
  const { t } = useTranslation();
  const addLabel = t(`trips.${kind}.add`);
  if (!isEmpty) {
    return (
      <Section
        title={title}
        action={
          <Button
            variant="text"
            label={t('common.add')}
            accessibilityLabel={addLabel}
            onPress={onAdd}
          />
        }
      >
        {children}
      </Section>
    );
  }
  return (
    <Section title={title}>
      <Card>
        <Row
          title={addLabel}
          subtitle={t(`trips.${kind}.addHint`)}
          accessibilityLabel={addLabel}
          leading={<IconTile icon={ICONS_BY_KIND[kind]} />}
          trailing={<Icon name="add" color="accentText" />}
          onPress={onAdd}
        />
      </Card>
    </Section>
  );
}
