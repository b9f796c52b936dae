import Field, { controlProps } from "./Field";
import TextBox from "./TextBox";

export default function TextField({ value, onChange, input, children, ...field }) {
  return (
    <Field {...field}>
      <TextBox
        {...controlProps(field)}
        {...input}
        error={field.error}
        value={value}
        onChangeText={onChange}
      />
      {children}
    </Field>
  );
}
