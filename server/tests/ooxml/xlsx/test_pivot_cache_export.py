import pytest

from ranzen.ooxml.package import Package
from tests.ooxml.xlsx.support import EditedWorkbook, create_workbook, read_parts, save_workbook

DEFINITION_PART = "xl/pivotCache/definition.xml"
RECORDS_PART = "xl/pivotCache/records.xml"
DEFINITION_XML = """
<pivotCacheDefinition xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"
    r:id="rId1" recordCount="2">
  <cacheSource type="worksheet"><worksheetSource {source}/></cacheSource>
  <cacheFields>
    <cacheField><sharedItems><s v="Annika"/><s v="Benedikt"/></sharedItems></cacheField>
    <cacheField><sharedItems minValue="9.25" maxValue="18.75"/></cacheField>
    <cacheField><sharedItems minDate="2013-03-07T00:00:00" maxDate="2014-05-14T00:00:00">
      <d v="2014-05-14T00:00:00"/><d v="2013-03-07T00:00:00"/>
    </sharedItems></cacheField>
  </cacheFields>
</pivotCacheDefinition>"""
RECORDS_XML = """
<pivotCacheRecords>
  <r><x v="0"/><n v="18.75"/><x v="0"/></r><r><x v="1"/><n v="9.25"/><x v="1"/></r>
</pivotCacheRecords>"""
AREA_SOURCE = 'ref="A1:C3" sheet="Noten"'


def open_pivot_workbook(source=AREA_SOURCE):
    workbook = create_workbook(
        ["Name", "Punkte", "Geburtstag", "Notiz"],
        ["Annika", 18.75, 41773],
        ["Benedikt", "=37/4", 41340],
    )
    workbook.create_sheet("Auswertung")
    # The export stores the formula's result.
    package = Package(EditedWorkbook(save_workbook(workbook)).export())
    package.write_part(DEFINITION_PART, DEFINITION_XML.format(source=source).encode())
    package.write_part(RECORDS_PART, RECORDS_XML.encode())
    package.relate_part("xl/workbook.xml", "pivotCacheDefinition", DEFINITION_PART)
    package.relate_part(DEFINITION_PART, "pivotCacheRecords", RECORDS_PART)
    return EditedWorkbook(package.serialize())


@pytest.mark.parametrize("source", [AREA_SOURCE, 'name="Liste"'])
def test_values_of_a_deleted_row_leave_the_file(source):
    edited = open_pivot_workbook(source)
    edited.sheet["rowPresence"]["3"] = False

    text = edited.read_saved_text()

    assert [value for value in ("Benedikt", "9.25", "2013-03-07") if value in text] == []


def test_overwritten_value_leaves_the_file():
    edited = open_pivot_workbook()
    edited.sheet["cells"]["2,2"] = 20

    assert "18.75" not in edited.read_saved_text()


def test_remaining_items_keep_their_indexes():
    edited = open_pivot_workbook()
    edited.sheet["rowPresence"]["2"] = False

    items = edited.parse_saved(DEFINITION_PART).iter("s", "d")

    expected = ["#1", "Benedikt", "1970-01-02T00:00:00", "2013-03-07T00:00:00"]
    assert [item.get("v") for item in items] == expected


def test_emptied_cache_is_refreshed_on_opening():
    edited = open_pivot_workbook()
    del edited.sheet["cells"]["2,1"]

    expected = {"saveData": "0", "missingItemsLimit": "0", "refreshOnLoad": "1"}
    assert dict(edited.parse_saved(DEFINITION_PART).attrib) == expected


def test_values_of_a_deleted_source_sheet_leave_the_file():
    edited = open_pivot_workbook()
    del edited.sheets["s0"]

    assert "Annika" not in edited.read_saved_text()


def test_cache_remains_when_its_source_cells_only_move():
    edited = open_pivot_workbook()
    edited.sheet["rowPresence"]["0.5"] = True
    del edited.sheet["cells"]["1,4"]

    assert read_parts(edited.export())[RECORDS_PART] == RECORDS_XML.encode()
