import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitState } from '../../../api/schema';
import { Chip } from '../../../components/common/Chip';
import type { ColorName } from '../../../styles/tokens';

interface Props {
  value?: VisitState;
  onChange(visitState?: VisitState): void;
}

/** Filters by visit state. Pressing the selected chip clears the filter. */
export function VisitStateChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const renderChip = (visitState: VisitState, dotColor: ColorName): ReactElement => (
    <Chip
      label={t(`place.visitStates.${visitState}`)}
      dotColor={dotColor}
      isSelected={visitState === value}
      onPress={() => onChange(visitState === value ? undefined : visitState)}
    />
  );
  return (
    <>
      {renderChip('want', 'accent')}
      {renderChip('visited', 'success')}
    </>
  );
}
