import { registerRootComponent } from 'expo';

import type { ConditionStore } from '../conditions';
import './panel.css';
import { PreviewPage } from './PreviewPage';

export function startPanel(conditionStore: ConditionStore, phoneUrl: string): void {
  registerRootComponent(() => <PreviewPage conditionStore={conditionStore} phoneUrl={phoneUrl} />);
}
