"""Import: from the parts of a workbook to the values of the Yjs document."""
