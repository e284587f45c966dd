import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function GuideScreen(_props: StaticScreenProps<{ guideId: string }>): ReactElement {
  return <Screen header={<Header title="GuideScreen" />}>{null}</Screen>;
}
