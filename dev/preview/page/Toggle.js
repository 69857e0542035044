const Toggle = ({label, on, onChange}) => (
  <button className="toggle" aria-pressed={on} onClick={() => onChange(!on)}>
    {label}
  </button>
);

export default Toggle;
