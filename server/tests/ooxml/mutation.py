"""Seeded mutations of an office package, for fuzzing the readers."""

import copy
import io
import random
import zipfile

from lxml import etree

from ranzen.ooxml.package import build_archive

EDGE_VALUES = (
    *("", " ", "0", "-1", "1.5", "1e999", "NaN", "99999999999999999999", "9" * 5000),
    *("true", "auto", "50%", "12pt", "../..", "rId999", "ä😀", "²"),
)
MAX_MUTATIONS_PER_PART = 4


def generate_mutations(content, seed, count):
    """Yield `count` damaged variants of the package `content`. Equal seeds give equal variants."""
    generator = random.Random(seed)
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        parts = {name: archive.read(name) for name in archive.namelist()}
    mutators = (mutate_xml_part, truncate_part, delete_part, corrupt_archive)
    for mutator in generator.choices(mutators, weights=(17, 1, 1, 1), k=count):
        yield mutator(parts, generator)


def mutate_xml_part(parts, generator):
    names = [name for name in parts if name.endswith((".xml", ".rels"))]
    [name] = generator.choices(names, weights=[len(parts[name]) for name in names])
    root = etree.fromstring(parts[name])
    for _ in range(generator.randint(1, MAX_MUTATIONS_PER_PART)):
        elements = list(root.iter(etree.Element))
        mutator = generator.choice(ELEMENT_MUTATORS)
        mutator(generator.choice(elements), generator.choice(elements), generator)
    return build_archive(parts | {name: etree.tostring(root)})


def truncate_part(parts, generator):
    name = generator.choice(list(parts))
    return build_archive(parts | {name: parts[name][: generator.randint(0, len(parts[name]))]})


def delete_part(parts, generator):
    deleted_name = generator.choice(list(parts))
    return build_archive({name: part for name, part in parts.items() if name != deleted_name})


def corrupt_archive(parts, generator):
    content = bytearray(build_archive(parts))
    content[generator.randrange(len(content))] ^= 0xFF
    return bytes(content)


def replace_attribute(element, _other_element, generator):
    if element.attrib:
        element.set(generator.choice(element.keys()), generator.choice(EDGE_VALUES))


def delete_attribute(element, _other_element, generator):
    if element.attrib:
        del element.attrib[generator.choice(element.keys())]


def replace_text(element, _other_element, generator):
    element.text = generator.choice(EDGE_VALUES)


def delete_element(element, _other_element, _generator):
    if element.getparent() is not None:
        element.getparent().remove(element)


def rename_element(element, other_element, _generator):
    element.tag = other_element.tag


def insert_element_copy(element, other_element, generator):
    element.insert(generator.randint(0, len(element)), copy.deepcopy(other_element))


ELEMENT_MUTATORS = (
    *(replace_attribute, replace_attribute, delete_attribute, replace_text),
    *(delete_element, rename_element, insert_element_copy),
)
