import type { ReactNode } from "react";

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Checkbox({ label, value, onChange }: ControlProps<boolean>): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

export function Slider({
  label,
  value,
  onChange,
  min,
  max,
}: ControlProps<number> & { min: number; max: number }): ReactNode {
  return (
    <label>
      {label}: {value}
      <input
        type="range"
        min={min}
        max={max}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}

export function Select<Value extends string | number>(
  props: ControlProps<Value> & { options: readonly Value[] },
): ReactNode {
  const { label, value, onChange, options } = props;
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(options[event.target.selectedIndex] ?? value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
