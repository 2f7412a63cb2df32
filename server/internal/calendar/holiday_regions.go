package calendar

import (
	"github.com/rickar/cal/v2/ar"
	"github.com/rickar/cal/v2/at"
	"github.com/rickar/cal/v2/au"
	"github.com/rickar/cal/v2/be"
	"github.com/rickar/cal/v2/bg"
	"github.com/rickar/cal/v2/bj"
	"github.com/rickar/cal/v2/br"
	"github.com/rickar/cal/v2/ca"
	"github.com/rickar/cal/v2/ch"
	"github.com/rickar/cal/v2/cy"
	"github.com/rickar/cal/v2/cz"
	"github.com/rickar/cal/v2/de"
	"github.com/rickar/cal/v2/dk"
	"github.com/rickar/cal/v2/ee"
	"github.com/rickar/cal/v2/es"
	"github.com/rickar/cal/v2/fi"
	"github.com/rickar/cal/v2/fr"
	"github.com/rickar/cal/v2/gb"
	"github.com/rickar/cal/v2/gr"
	"github.com/rickar/cal/v2/hr"
	"github.com/rickar/cal/v2/hu"
	"github.com/rickar/cal/v2/ie"
	"github.com/rickar/cal/v2/is"
	"github.com/rickar/cal/v2/it"
	"github.com/rickar/cal/v2/jp"
	"github.com/rickar/cal/v2/ke"
	"github.com/rickar/cal/v2/lt"
	"github.com/rickar/cal/v2/lu"
	"github.com/rickar/cal/v2/lv"
	"github.com/rickar/cal/v2/mt"
	"github.com/rickar/cal/v2/mw"
	"github.com/rickar/cal/v2/mx"
	"github.com/rickar/cal/v2/nl"
	"github.com/rickar/cal/v2/no"
	"github.com/rickar/cal/v2/nz"
	"github.com/rickar/cal/v2/pl"
	"github.com/rickar/cal/v2/pt"
	"github.com/rickar/cal/v2/ro"
	"github.com/rickar/cal/v2/rs"
	"github.com/rickar/cal/v2/se"
	"github.com/rickar/cal/v2/si"
	"github.com/rickar/cal/v2/sk"
	"github.com/rickar/cal/v2/ua"
	"github.com/rickar/cal/v2/us"
	"github.com/rickar/cal/v2/za"
)

var holidayRegions = []holidayRegion{
	{code: "AR", holidays: ar.Holidays},
	{code: "AT", holidays: at.Holidays},
	{code: "AU-ACT", subdivisionName: "Australian Capital Territory", holidays: au.HolidaysACT},
	{code: "AU-NSW", subdivisionName: "New South Wales", holidays: au.HolidaysNSW},
	{code: "AU-NT", subdivisionName: "Northern Territory", holidays: au.HolidaysNT},
	{code: "AU-QLD", subdivisionName: "Queensland", holidays: au.HolidaysQLD},
	{code: "AU-SA", subdivisionName: "South Australia", holidays: au.HolidaysSA},
	{code: "AU-TAS", subdivisionName: "Tasmania", holidays: au.HolidaysTAS},
	{code: "AU-VIC", subdivisionName: "Victoria", holidays: au.HolidaysVIC},
	{code: "AU-WA", subdivisionName: "Western Australia", holidays: au.HolidaysWA},
	{code: "BE", holidays: be.Holidays},
	{code: "BG", holidays: bg.Holidays},
	{code: "BJ", holidays: bj.Holidays},
	{code: "BR", holidays: br.Holidays},
	{code: "CA", holidays: ca.Holidays},
	{code: "CH", holidays: ch.Holidays},
	{code: "CH-AG", subdivisionName: "Aargau", holidays: ch.HolidaysAG},
	{code: "CH-AI", subdivisionName: "Appenzell Innerrhoden", holidays: ch.HolidaysAI},
	{code: "CH-AR", subdivisionName: "Appenzell Ausserrhoden", holidays: ch.HolidaysAR},
	{code: "CH-BE", subdivisionName: "Bern", holidays: ch.HolidaysBE},
	{code: "CH-BL", subdivisionName: "Basel-Landschaft", holidays: ch.HolidaysBL},
	{code: "CH-BS", subdivisionName: "Basel-Stadt", holidays: ch.HolidaysBS},
	{code: "CH-FR", subdivisionName: "Fribourg", holidays: ch.HolidaysFR},
	{code: "CH-GE", subdivisionName: "Genève", holidays: ch.HolidaysGE},
	{code: "CH-GL", subdivisionName: "Glarus", holidays: ch.HolidaysGL},
	{code: "CH-GR", subdivisionName: "Graubünden", holidays: ch.HolidaysGR},
	{code: "CH-JU", subdivisionName: "Jura", holidays: ch.HolidaysJU},
	{code: "CH-LU", subdivisionName: "Luzern", holidays: ch.HolidaysLU},
	{code: "CH-NE", subdivisionName: "Neuchâtel", holidays: ch.HolidaysNE},
	{code: "CH-NW", subdivisionName: "Nidwalden", holidays: ch.HolidaysNW},
	{code: "CH-OW", subdivisionName: "Obwalden", holidays: ch.HolidaysOW},
	{code: "CH-SG", subdivisionName: "St. Gallen", holidays: ch.HolidaysSG},
	{code: "CH-SH", subdivisionName: "Schaffhausen", holidays: ch.HolidaysSH},
	{code: "CH-SO", subdivisionName: "Solothurn", holidays: ch.HolidaysSO},
	{code: "CH-SZ", subdivisionName: "Schwyz", holidays: ch.HolidaysSZ},
	{code: "CH-TG", subdivisionName: "Thurgau", holidays: ch.HolidaysTG},
	{code: "CH-TI", subdivisionName: "Ticino", holidays: ch.HolidaysTI},
	{code: "CH-UR", subdivisionName: "Uri", holidays: ch.HolidaysUR},
	{code: "CH-VD", subdivisionName: "Vaud", holidays: ch.HolidaysVD},
	{code: "CH-VS", subdivisionName: "Valais", holidays: ch.HolidaysVS},
	{code: "CH-ZG", subdivisionName: "Zug", holidays: ch.HolidaysZG},
	{code: "CH-ZH", subdivisionName: "Zürich", holidays: ch.HolidaysZH},
	{code: "CY", holidays: cy.Holidays},
	{code: "CZ", holidays: cz.Holidays},
	{code: "DE", holidays: de.Holidays},
	{code: "DE-BB", subdivisionName: "Brandenburg", holidays: de.HolidaysBB},
	{code: "DE-BE", subdivisionName: "Berlin", holidays: de.HolidaysBE},
	{code: "DE-BW", subdivisionName: "Baden-Württemberg", holidays: de.HolidaysBW},
	{code: "DE-BY", subdivisionName: "Bayern", holidays: de.HolidaysBY},
	{code: "DE-HB", subdivisionName: "Bremen", holidays: de.HolidaysHB},
	{code: "DE-HE", subdivisionName: "Hessen", holidays: de.HolidaysHE},
	{code: "DE-HH", subdivisionName: "Hamburg", holidays: de.HolidaysHH},
	{code: "DE-MV", subdivisionName: "Mecklenburg-Vorpommern", holidays: de.HolidaysMV},
	{code: "DE-NI", subdivisionName: "Niedersachsen", holidays: de.HolidaysNI},
	{code: "DE-NW", subdivisionName: "Nordrhein-Westfalen", holidays: de.HolidaysNW},
	{code: "DE-RP", subdivisionName: "Rheinland-Pfalz", holidays: de.HolidaysRP},
	{code: "DE-SH", subdivisionName: "Schleswig-Holstein", holidays: de.HolidaysSH},
	{code: "DE-SL", subdivisionName: "Saarland", holidays: de.HolidaysSL},
	{code: "DE-SN", subdivisionName: "Sachsen", holidays: de.HolidaysSN},
	{code: "DE-ST", subdivisionName: "Sachsen-Anhalt", holidays: de.HolidaysST},
	{code: "DE-TH", subdivisionName: "Thüringen", holidays: de.HolidaysTH},
	{code: "DK", holidays: dk.Holidays},
	{code: "EE", holidays: ee.Holidays},
	{code: "ES", holidays: es.Holidays},
	{code: "FI", holidays: fi.Holidays},
	{code: "FR", holidays: fr.Holidays},
	{code: "GB", holidays: gb.Holidays},
	{code: "GR", holidays: gr.Holidays},
	{code: "HR", holidays: hr.Holidays},
	{code: "HU", holidays: hu.Holidays},
	{code: "IE", holidays: ie.Holidays},
	{code: "IS", holidays: is.Holidays},
	{code: "IT", holidays: it.Holidays},
	{code: "JP", holidays: jp.Holidays},
	{code: "KE", holidays: ke.Holidays},
	{code: "LT", holidays: lt.Holidays},
	{code: "LU", holidays: lu.Holidays},
	{code: "LV", holidays: lv.Holidays},
	{code: "MT", holidays: mt.Holidays},
	{code: "MW", holidays: mw.Holidays},
	{code: "MX", holidays: mx.Holidays},
	{code: "NL", holidays: nl.Holidays},
	{code: "NO", holidays: no.Holidays},
	{code: "NZ", holidays: nz.Holidays},
	{code: "PL", holidays: pl.Holidays},
	{code: "PT", holidays: pt.Holidays},
	{code: "RO", holidays: ro.Holidays},
	{code: "RS", holidays: rs.Holidays},
	{code: "SE", holidays: se.Holidays},
	{code: "SI", holidays: si.Holidays},
	{code: "SK", holidays: sk.Holidays},
	{code: "UA", holidays: ua.Holidays},
	{code: "US", holidays: us.Holidays},
	{code: "ZA", holidays: za.Holidays},
}
