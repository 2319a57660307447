import { useId } from 'react';
import { useStore } from 'zustand';

import { CONDITION_VALUES, type ConditionName, type ConditionStore } from '../conditions';
import { PANEL_SECTIONS, type PhoneFrame } from './panelSections';

const VALUE_LABELS: Record<string, string> = {
  '0': 'Stopped',
  '1': 'Normal',
  '10': '10×',
  '60': '60×',
  en: 'English',
  ko: 'Korean',
};

/** `failsToOpen` becomes "Fails to open". */
function formatValue(value: string): string {
  const words = value.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return VALUE_LABELS[value] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

interface ControlPanelProps {
  conditionStore: ConditionStore;
  frame: PhoneFrame;
}

interface ConditionSelectProps extends ControlPanelProps {
  name: ConditionName;
  label: string;
}

function ConditionSelect({ conditionStore, frame, name, label }: ConditionSelectProps) {
  const id = useId();
  const value = useStore(conditionStore, (conditions) => conditions[name]);

  function changeValue(nextValue: string): void {
    conditionStore.setState({ [name]: nextValue });
    // The app reads the language, and opens its database, only at launch.
    if (name === 'language' || nextValue === 'failsToOpen') frame.relaunch();
  }

  return (
    <div className="condition">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={(event) => changeValue(event.target.value)}>
        {CONDITION_VALUES[name].map((option) => (
          <option key={option} value={option}>
            {formatValue(option)}
          </option>
        ))}
      </select>
    </div>
  );
}

export function ControlPanel(props: ControlPanelProps) {
  return (
    <aside className="panel">
      <h1>Osol preview</h1>
      <p>The clock speed applies while walking, between cues. Each clip plays in real time.</p>
      <div className="sections">
        {PANEL_SECTIONS.map(({ title, conditions, actions = {} }) => (
          <section key={title}>
            <h2>{title}</h2>
            {Object.entries(conditions).map(([name, label]) => (
              <ConditionSelect key={name} {...props} name={name as ConditionName} label={label} />
            ))}
            <div className="actions">
              {Object.entries(actions).map(([label, runAction]) => (
                <button key={label} type="button" onClick={() => runAction(props.frame)}>
                  {label}
                </button>
              ))}
            </div>
          </section>
        ))}
      </div>
    </aside>
  );
}
