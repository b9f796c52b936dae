import Field, { controlProps } from "./Field";
import TextBox from "./TextBox";

export default function TextField({ value, onChange, input, ...field }) {
  return (
    <Field {...field}>
      <TextBox
        {...controlProps(field)}
        {...input}
        error={field.error}
        value={value}
        onChangeText={onChange}
      />
    </Field>
  );
}
