import csv
import io
from collections import defaultdict
from datetime import datetime, time
from operator import itemgetter

from pitchfinch.categories import Category
from pitchfinch.spreadsheets.cells import escape_formula
from pitchfinch.spreadsheets.columns import BRAND_COLUMNS
from pitchfinch.spreadsheets.schemas import DirectorySnapshot


def format_brands_csv(directory: DirectorySnapshot) -> bytes:
    contacts_by_brand_id = defaultdict(list)
    for contact in sorted(directory.contacts, key=itemgetter("contact_email")):
        contacts_by_brand_id[contact["brand_id"]].append(contact)
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(column.label for column in BRAND_COLUMNS)
    for brand in sorted(directory.brands, key=itemgetter("search_name", "website_key")):
        for contact in contacts_by_brand_id.get(brand["id"], [{}]):
            values = brand | contact
            writer.writerow(format_cell(values.get(column.field)) for column in BRAND_COLUMNS)
    # Without a byte order mark, Excel reads the file in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")


def format_cell(value: object) -> str:
    match value:
        case Category():
            return value.capitalize()
        case str():
            return escape_formula(value)
        case None:
            return ""
        case bool():
            return "yes" if value else "no"
        case datetime():
            return value.date().isoformat() if value.time() == time.min else value.isoformat()
        case _:
            return str(value)
