.stack {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: var(--size-touch-target);
  height: var(--size-touch-target);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border: 2px solid var(--color-surface);
  border-radius: 50%;
  background: #595959;
  color: #fff;
  font-size: 11px;
  font-weight: 600;
}

.stack .avatar + .avatar {
  margin-left: -6px;
}

/* A narrow header needs the space for the title and the save state. */
@media (max-width: 359px) {
  .stack .avatar + .avatar {
    display: none;
  }
}

.list {
  margin: 0;
  padding: 0;
}

.list li {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-touch-target);
}
