import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Row';
import { Sheet } from '../../../components/layout/Sheet';

interface Option {
  /** Omitted for the option that clears the filter. */
  value?: string;
  label: string;
  placeCount: number;
}

interface Props {
  title: string;
  options: Option[];
  value?: string;
  onChange(value?: string): void;
}

/** A filter chip that opens a sheet of options. */
export function SelectChip({ title, options, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(option => option.value && option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        trailingIcon="chevron-down"
        isSelected={selectedOption !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Card role="radiogroup">
            {options.map(option => (
              <Row
                key={option.value ?? ''}
                title={option.label}
                subtitle={t('lists.placeCount', { count: option.placeCount })}
                selection={{ role: 'radio', isSelected: option.value === selectedOption?.value }}
                onPress={() => {
                  setIsSheetOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
