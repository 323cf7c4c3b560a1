"""The calculation rules that the server and the editor share. See docs/spreadsheets.md."""

import json
import re
from pathlib import Path
from typing import Any


def _read_json(file_name: str) -> Any:
    return json.loads(Path(__file__).with_name(file_name).read_bytes())


def normalize_function_name(name: str) -> str:
    """Remove the prefixes with which files mark functions that are newer than Excel 2007."""
    return re.sub(r"_XL(FN|WS)\.", "", name.upper())


RULES: dict[str, Any] = _read_json("rules.json")
# By function, the indexes of the parameters in which the engine cannot take an array.
SCALAR_PARAMETERS: dict[str, list[int]] = _read_json("scalar_parameters.json")
# SINGLE and ANCHORARRAY are the file format's spelling of the operators @ and #.
FUNCTION_NAMES = {"SINGLE", "ANCHORARRAY"} | {
    normalize_function_name(name) for name in _read_json("functions.json")
}
