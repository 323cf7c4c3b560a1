"""The calculation rules that the server and the editor share. See docs/spreadsheets.md."""

import json
import re
from collections.abc import Iterable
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


def find_used_lambdas(formulas: Iterable[str]) -> dict[str, str]:
    """Return the definitions of the lambdas that `formulas` call, directly or not."""
    lambdas: dict[str, str] = {}
    pending_texts = [" ".join(formulas)]
    while pending_texts:
        for name in re.findall(r"_[A-Z_]+", pending_texts.pop()):
            if name in RULES["lambdas"] and name not in lambdas:
                lambdas[name] = RULES["lambdas"][name]
                pending_texts.append(lambdas[name])
    return lambdas
