import Choices from "./Choices";
import Field from "./Field";

export default function ChoiceField({ value, options, onChange, ...field }) {
  const { name, label } = field;
  return (
    <Field {...field}>
      <Choices name={name} label={label} value={value} options={options} onChange={onChange} />
    </Field>
  );
}
