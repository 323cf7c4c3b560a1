"""Verify a file that an editor saved: python -m tests.corpus ORIGINAL SAVED EDIT_JSON.

Nothing in this package imports `ranzen`, so that a mistake in an exporter cannot hide itself.
"""

import importlib
import json
import sys
from pathlib import Path

from tests.corpus import package_checks
from tests.corpus.office_file import OfficeFile

original_path, saved_path, edit_json = sys.argv[1:]
original, saved = OfficeFile(Path(original_path)), OfficeFile(Path(saved_path))
format_checks = importlib.import_module(f"tests.corpus.{saved.path.suffix[1:]}_checks")

package_checks.assert_package_is_consistent(original, saved)
format_checks.verify(original, saved, json.loads(edit_json))
package_checks.assert_libreoffice_opens(saved)
