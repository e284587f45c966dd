import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function ListDetailScreen(_props: StaticScreenProps<{ listId?: string }>): ReactElement {
  return <Screen header={<Header title="ListDetailScreen" />}>{null}</Screen>;
}
