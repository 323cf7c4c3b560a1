"""Export: patches the parts of the original workbook with the state of the Yjs document."""
