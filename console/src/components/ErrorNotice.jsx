export function ErrorNotice({ error }) {
  if (!error) return null;
  return (
    <p role="alert" className="notice tone-red">
      {error.message}
    </p>
  );
}
