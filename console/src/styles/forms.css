fieldset {
  border: 0;
}

legend {
  margin-bottom: 8px;
}

legend,
label[for] {
  font-size: 0.75rem;
  font-weight: 800;
}

.field {
  display: grid;
  gap: 8px;

  > :is(input, textarea, select) {
    width: 100%;
    min-height: 48px;
    padding: 11px 14px;
    border: 1.5px solid var(--line);
    border-radius: var(--radius-tile);
    font: inherit;
    font-size: 0.9375rem;
    color: inherit;
    background: var(--surface);

    &:focus-visible {
      outline-color: var(--text);
      outline-offset: -2px;
    }

    &[aria-invalid='true'] {
      border-color: var(--red);
      outline-color: var(--red);
    }
  }
}

.field > select {
  appearance: none;
  background: conic-gradient(from -45deg at bottom, var(--text-secondary) 90deg, transparent 0)
    right 16px center / 12px 6px no-repeat var(--surface);
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--text-secondary);
}

.field-error {
  font-size: 0.75rem;
  font-weight: 600;
  color: var(--red);
}

/* A transparent native input over the styled label that contains it. */
.overlay-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.segments {
  display: flex;
  padding: 4px;
  border-radius: var(--radius-tile);
  background: var(--page);

  > * {
    position: relative;
    flex: auto;
    padding: 9px 6px;
    border-radius: 12px;
    font-size: 0.75rem;
    font-weight: 800;
    color: var(--text-secondary);
    text-align: center;
  }

  > [aria-current='true'],
  > :has(:checked) {
    color: var(--text);
    background: var(--surface);
    box-shadow: var(--shadow-raised);
  }
}
