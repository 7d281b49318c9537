export function EmptyState({ title, message, children }) {
  return (
    <div className="empty-state">
      <strong>{title}</strong>
      <p>{message}</p>
      {children}
    </div>
  );
}
