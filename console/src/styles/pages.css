.sign-in {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  background: linear-gradient(var(--dark-fill) 42%, var(--page) 42%);

  form {
    width: min(420px, 100%);
    padding: 36px 36px 16px;
  }

  img {
    width: 56px;
    border-radius: var(--radius-tile);
  }
}

.layout {
  display: grid;
  grid-template-columns: 232px 1fr;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 28px;
  height: 100dvh;
  padding: 32px 16px 20px;
  border-radius: 0 28px 28px 0;
  color: var(--on-fill);
  background: var(--dark-fill);

  nav,
  .account {
    display: flex;
    flex-direction: inherit;
    gap: 4px;
  }

  nav {
    flex: auto;
  }

  a,
  button,
  strong {
    padding: 11px 14px;
    border-radius: var(--radius-tile);
    line-height: 1.5;
  }

  a,
  button {
    font-weight: 600;
    color: var(--on-fill-secondary);

    &:hover,
    &[aria-current='true'] {
      color: var(--on-fill);
      background: var(--on-fill-overlay);
    }
  }
}

.brand {
  padding-inline: 8px;
  font-size: 1rem;
  font-weight: 800;
  line-height: 1.2;

  img {
    flex: none;
    width: 44px;
    border-radius: 12px;
  }
}

.page {
  max-width: 1320px;
  padding: 32px;
}

.registrations,
.news-form {
  display: grid;
  align-items: start;
  gap: 16px;
}

.registrations {
  grid-template-columns: 320px 1fr;

  h3 {
    padding-top: 16px;
    border-top: 1px dashed var(--line);
  }
}

.registration-list {
  max-height: calc(100dvh - 138px);
  padding: 12px;
  overflow-y: auto;
}

.details {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(185px, 1fr));
  gap: 16px;
  font-weight: 600;
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(160px, 1fr));
  align-items: start;
  gap: 12px;
}

.photo {
  cursor: zoom-in;

  img {
    width: 100%;
    margin-bottom: 6px;
    aspect-ratio: 4 / 3;
    border-radius: var(--radius-tile);
    object-fit: cover;
    background: var(--surface-muted);
  }
}

.photo-dialog {
  width: 1100px;

  img {
    width: 100%;
    height: calc(100dvh - 220px);
    object-fit: contain;
  }
}

.decision {
  align-items: baseline;
}

.news-list {
  padding-block: 8px;
}

.news-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 20px;
  padding-block: 16px;

  li + li > & {
    border-top: 1px dashed var(--line);
  }

  > .cover {
    width: 144px;
  }

  > .actions > button {
    min-width: 120px;
  }
}

.news-summary {
  display: grid;
  flex: 1 1 240px;
  gap: 4px;
}

.excerpt {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.cover {
  width: 100%;
  aspect-ratio: 2 / 1;
  border-radius: var(--radius-tile);
  object-fit: cover;
  background: var(--brand-gradient);
}

.news-form {
  grid-template-columns: 1fr 380px;
}

.offer-matches {
  padding: 4px;
  border: 1px dashed var(--line);
  border-radius: var(--radius-tile);
  max-height: 240px;
  overflow-y: auto;
}

@media (width < 1000px) {
  .layout,
  .registrations,
  .news-form {
    grid-template-columns: 1fr;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    gap: 12px;
    height: auto;
    padding: 16px;
    border-radius: 0 0 28px 28px;
  }

  .page {
    padding: 16px;
  }

  .registration-list {
    max-height: 40dvh;
  }
}
