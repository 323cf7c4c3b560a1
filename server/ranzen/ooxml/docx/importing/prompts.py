"""The prompts of empty content controls, such as "Click or tap here to enter text"."""

from ranzen.ooxml.docx.formatting import Format
from ranzen.ooxml.docx.markup import find_child, get_toggle
from ranzen.ooxml.docx.source import SourceDocument


def read_prompts(source: SourceDocument) -> list[Format]:
    return [
        {
            "runSources": [source.indexes[run] for run in control.iter("{*}r")],
            "text": "".join(control.itertext("{*}t", with_tail=False)),
        }
        for control in source.body.iter("{*}sdt")
        if get_toggle(find_child(control, "sdtPr", "showingPlcHdr"))
    ]
