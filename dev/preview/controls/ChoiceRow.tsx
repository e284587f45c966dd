import type { ReactElement } from 'react';

interface ChoiceRowProps<Value> {
  label: string;
  /** Maps each button's text to its value. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {Object.entries(options).map(([text, option]) => (
          <button key={text} aria-pressed={option === value} onClick={() => onChange(option)}>
            {text}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
