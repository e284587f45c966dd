import type { ReactElement } from 'react';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function PaywallScreen(): ReactElement {
  return <Screen header={<Header title="PaywallScreen" />}>{null}</Screen>;
}
