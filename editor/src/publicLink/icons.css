[data-icon]::before {
  content: '';
  flex: none;
  width: var(--icon-size, 22px);
  height: var(--icon-size, 22px);
  background: currentColor;
  mask: var(--icon) center / contain no-repeat;
}

[data-icon='folder'] {
  --icon: url('@material-design-icons/svg/filled/folder.svg');
  --tint: var(--tint-folder);
}

[data-icon='text'] {
  --icon: url('@material-design-icons/svg/filled/article.svg');
  --tint: var(--tint-text);
}

[data-icon='spreadsheet'] {
  --icon: url('@material-design-icons/svg/filled/table_chart.svg');
  --tint: var(--tint-spreadsheet);
}

[data-icon='presentation'] {
  --icon: url('@material-design-icons/svg/filled/slideshow.svg');
  --tint: var(--tint-presentation);
}

[data-icon='pdf'] {
  --icon: url('@material-design-icons/svg/filled/picture_as_pdf.svg');
  --tint: var(--tint-pdf);
}

[data-icon='image'] {
  --icon: url('@material-design-icons/svg/filled/image.svg');
  --tint: var(--tint-image);
}

[data-icon='audio'] {
  --icon: url('@material-design-icons/svg/filled/headphones.svg');
  --tint: var(--tint-image);
}

[data-icon='video'] {
  --icon: url('@material-design-icons/svg/filled/movie.svg');
  --tint: var(--tint-image);
}

[data-icon='other'] {
  --icon: url('@material-design-icons/svg/filled/insert_drive_file.svg');
  --tint: var(--tint-other);
}

[data-icon='password'] {
  --icon: url('@material-design-icons/svg/filled/lock.svg');
  --tint: var(--color-accent);
}

[data-icon='locked'] {
  --icon: url('@material-design-icons/svg/filled/lock_clock.svg');
  --tint: var(--color-warning);
}

[data-icon='unavailable'] {
  --icon: url('@material-design-icons/svg/filled/link_off.svg');
  --tint: var(--tint-other);
}

[data-icon='missing'] {
  --icon: url('@material-design-icons/svg/filled/search_off.svg');
  --tint: var(--tint-other);
}

[data-icon='error'] {
  --icon: url('@material-design-icons/svg/filled/error_outline.svg');
  --tint: var(--color-error);
}

[data-icon='download'] {
  --icon: url('@material-design-icons/svg/filled/download.svg');
}
