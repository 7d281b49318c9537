export function PageHeader({ title, subtitle, children }) {
  return (
    <div className="row spread">
      <div>
        <h1>{title}</h1>
        <p className="secondary">{subtitle}</p>
      </div>
      <div className="actions">{children}</div>
    </div>
  );
}
