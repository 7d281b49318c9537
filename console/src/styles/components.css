.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.spread {
  flex-wrap: wrap;
  justify-content: space-between;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
}

.secondary {
  color: var(--text-secondary);
}

.card {
  padding: 24px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

.button {
  position: relative;
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 22px;
  border-radius: var(--radius-pill);
  font-weight: 800;
  background: var(--gray-tint);

  &:hover {
    filter: brightness(0.97);
  }

  &:active {
    opacity: 0.65;
  }

  &:disabled,
  &:has(:disabled) {
    opacity: 0.45;
    cursor: default;
  }

  &.primary {
    color: var(--on-fill);
    background: var(--accent-fill);
  }

  &.danger {
    color: var(--on-fill);
    background: var(--danger-fill);
  }

  &.link {
    padding-inline: 4px;
    color: var(--accent);
    background: none;
  }
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: var(--radius-pill);
  font-size: 0.6875rem;
  font-weight: 800;
  white-space: nowrap;
}

.badge,
[role='status'] {
  flex-shrink: 0;
}

.notice {
  padding: 12px 16px;
  border-radius: var(--radius-tile);
  font-weight: 600;
}

.tone-amber {
  color: var(--amber);
  background: var(--amber-tint);
}

.tone-indigo {
  color: var(--indigo);
  background: var(--indigo-tint);
}

.tone-green {
  color: var(--green);
  background: var(--green-tint);
}

.tone-gray {
  color: var(--gray);
  background: var(--gray-tint);
}

.tone-red {
  color: var(--red);
  background: var(--red-tint);
}

.list {
  display: grid;
  gap: 2px;
}

.option {
  display: grid;
  justify-items: start;
  gap: 4px;
  width: 100%;
  padding: 12px 14px;
  border-radius: var(--radius-tile);
  outline-offset: -2px;

  &:hover {
    background: var(--surface-muted);
  }

  &[aria-current='true'] {
    background: var(--accent-tint);
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 16px;
  color: var(--text-secondary);
  text-align: center;

  strong {
    font-size: 1.125rem;
    color: var(--text);
  }
}

.spinner {
  width: 32px;
  height: 32px;
  margin: 48px auto;
  border: 3px solid var(--accent-tint);
  border-top-color: var(--accent);
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

dialog {
  width: 480px;
  margin: auto;
  padding: 28px;
  border: 0;
  border-radius: var(--radius-card);
  color: inherit;
  background: var(--surface);

  &::backdrop {
    background: var(--scrim);
  }
}
