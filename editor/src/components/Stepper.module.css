.stepper {
  display: inline-flex;
  align-items: center;
  border-radius: var(--radius-control);
  background: var(--color-input);
}

.stepper output {
  min-width: 40px;
  font-weight: 600;
  text-align: center;
}
