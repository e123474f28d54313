"""Builds gazetteer rows and the content of small input files."""

from xml.sax.saxutils import quoteattr

from crumbwise.services.geo.gazetteer import PlaceRow


def build_place(place_id, name, country_code, lat, lng, population, **values):
    defaults = {"region": None, "region_code": None, "alternate_names": []}
    return PlaceRow(
        id=place_id,
        name=name,
        country_code=country_code,
        lat=lat,
        lng=lng,
        population=population,
        **{**defaults, **values},
    )


def build_postal_line(country_code, code, name, lat, lng, region="", county=""):
    columns = [country_code, code, name, region, "", county, "", "", "", lat, lng, 4]
    return "\t".join(map(str, columns)) + "\n"


def build_tags(tags):
    return "".join(f"<tag k={quoteattr(key)} v={quoteattr(value)}/>" for key, value in tags.items())


def build_node(node_id, tags=None, lat=60.17, lng=24.94):
    return f'<node id="{node_id}" lat="{lat}" lon="{lng}">{build_tags(tags or {})}</node>'


def build_way(way_id, node_ids, tags=None):
    references = "".join(f'<nd ref="{node_id}"/>' for node_id in node_ids)
    return f'<way id="{way_id}">{references}{build_tags(tags or {})}</way>'


def build_relation(relation_id, way_ids, tags):
    members = "".join(f'<member type="way" ref="{way_id}" role="outer"/>' for way_id in way_ids)
    return f'<relation id="{relation_id}">{members}{build_tags(tags)}</relation>'


def build_osm_xml(*elements):
    return f'<?xml version="1.0" encoding="UTF-8"?><osm version="0.6">{"".join(elements)}</osm>'
