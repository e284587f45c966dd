import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

export function SystemBars(): ReactElement {
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <time>9:41</time>
        <Ionicons name="cellular" size={17} color="inherit" />
        <Ionicons name="wifi" size={18} color="inherit" />
        <Ionicons name="battery-full" size={23} color="inherit" />
      </div>
      <div className="home-bar" />
    </div>
  );
}
