import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function PlaceDetailScreen(
  _props: StaticScreenProps<{ placeId: string; isJustSaved?: boolean }>,
): ReactElement {
  return <Screen header={<Header title="PlaceDetailScreen" />}>{null}</Screen>;
}
