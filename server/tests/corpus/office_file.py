import posixpath
import zipfile
from urllib.parse import unquote

from lxml import etree


class OfficeFile:
    def __init__(self, path):
        self.path = path
        with zipfile.ZipFile(path) as archive:
            self.member_names = [name for name in archive.namelist() if not name.endswith("/")]
            self.parts = {name: archive.read(name) for name in self.member_names}

    def parse_part(self, part_name):
        return etree.fromstring(self.parts[part_name], etree.XMLParser(resolve_entities=False))

    def read_relationships(self, part_name):
        """Return (kind, target part) by id. An external target is None. "" is the package."""
        directory, file_name = posixpath.split(part_name)
        relationships_part = posixpath.join(directory, "_rels", f"{file_name}.rels")
        if relationships_part not in self.parts:
            return {}
        return {
            element.get("Id"): (
                posixpath.basename(element.get("Type")),
                resolve_target(directory, element),
            )
            for element in self.parse_part(relationships_part).iter("{*}Relationship")
        }

    def find_related_parts(self, part_name, *kinds):
        relationships = self.read_relationships(part_name).values()
        return [target for kind, target in relationships if kind in kinds]

    def get_main_part(self):
        return self.find_related_parts("", "officeDocument")[0]


def resolve_target(directory, relationship):
    if relationship.get("TargetMode") == "External":
        return None
    target_path = posixpath.join("/", directory, unquote(relationship.get("Target")))
    return posixpath.normpath(target_path).lstrip("/")
