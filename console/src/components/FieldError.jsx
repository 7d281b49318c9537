export function FieldError({ id, error }) {
  if (!error) return null;
  return (
    <p id={id} role="alert" className="field-error">
      {error.message}
    </p>
  );
}
