import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Guide } from '../../../api/schema';
import { CoverMosaic } from '../../../components/art/CoverMosaic';
import { selectFoodArt } from '../../../components/art/selectFoodArt';

interface Props {
  guide: Guide;
  style: StyleProp<ViewStyle>;
}

export function GuideCover({ guide, style }: Props): ReactElement {
  const { coverCuisines, title, description } = guide;
  const subjects = coverCuisines.length > 0 ? coverCuisines : [`${title} ${description}`];
  return (
    <CoverMosaic tiles={subjects.map(subject => ({ art: selectFoodArt(subject) }))} style={style} />
  );
}
