{% from "icon_paths.html" import icon_paths %}

{% macro render_icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[name] }}"/></svg>
{%- endmacro %}

{% macro render_link(url, label) -%}
<a href="{{ url }}">{{ label }}</a>
{%- endmacro %}
