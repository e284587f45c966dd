import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function ReviewScreen(_props: StaticScreenProps<{ sourceId: string }>): ReactElement {
  return <Screen header={<Header title="ReviewScreen" />}>{null}</Screen>;
}
