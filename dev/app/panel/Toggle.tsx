export function Toggle({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={on} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}
