import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function TripImportScreen(
  _props: StaticScreenProps<{ text?: string } | undefined>,
): ReactElement {
  return <Screen header={<Header title="TripImportScreen" />}>{null}</Screen>;
}
