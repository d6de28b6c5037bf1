import pytest

from dumpscout.hours.summary import summarize_hours


def get_text(value):
    return summarize_hours(value).text.replace("\N{EN DASH}", "-")


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("24/7", "Open 24 hours"),
        ("08:00-16:30", "Daily, 8 AM-4:30 PM"),
        ("Mo-Su 00:00-12:00", "Daily, midnight-noon"),
        ("Mo-Fr 08:00-16:00, Sa 09:00-13:00", "Mon-Fri, 8 AM-4 PM\nSat, 9 AM-1 PM"),
        ("Mo,We 08:00-11:00,13:00-17:00", "Mon, Wed, 8 AM-11 AM, 1 PM-5 PM"),
        ("Mo-Fr 08:00-16:00; PH off", "Mon-Fri, 8 AM-4 PM\nClosed holidays"),
        ("Sa[1,3] 08:00-11:00", "1st and 3rd Sat of the month, 8 AM-11 AM"),
        ("sunrise-sunset", "Daily, sunrise-sunset"),
        ("Su 17:00+", "Sun, from 5 PM"),
        ("May - Sep", "Open May-Sep"),
        ("Apr 30-Nov 01", "Open Apr 30-Nov 1"),
        ("2027 Apr-Oct", "Open Apr-Oct 2027"),
        ("Jan-Dec", "Open all year"),
        ("May Mo[-1]-Sep Mo[1]", "Open last Mon of May to 1st Mon of Sep"),
        ("Jun-Aug: Tu-Su 08:00-20:00", "Jun-Aug: Tue-Sun, 8 AM-8 PM"),
        ("Jun-Aug open; closed", "Open Jun-Aug"),
        ("Jun-Aug unknown", "Jun-Aug: hours not listed"),
        ('Dec-Feb closed "frozen; no water"', "Closed Dec-Feb (frozen; no water)"),
        ('Mo "by appointment"', "Mon: by appointment"),
        ('Mo 08:00-11:00 || "call ahead"', "Mon, 8 AM-11 AM\nOtherwise call ahead"),
    ],
)
def test_describes_hours_in_words(value, expected):
    assert get_text(value) == expected


@pytest.mark.parametrize(
    ("typed", "clean"),
    [
        ("mo-fr 8:00 \u2013 16:00;", "Mo-Fr 08:00-16:00"),
        ("Monday to Friday 8am-4:30 P.M.", "Mo-Fr 08:00-16:30"),
        ("May-September", "May-Sep"),
        ("Apr 1-Nov 31", "Apr 01-Nov 30"),
        ("Open 24 hours", "24/7"),
        ("Apr-Oct 24/7", "Apr-Oct 00:00-24:00"),
    ],
)
def test_reads_common_misspellings(typed, clean):
    assert get_text(typed) == get_text(clean)


@pytest.mark.parametrize(
    "value", ["call ahead", "9-5", "Mo-Fr 25:70-26:00", "unknown", ";", '"', "week 10-20 Mo"]
)
def test_a_malformed_or_unsupported_value_has_no_summary(value):
    assert summarize_hours(value) is None


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("24/7", True),
        ("Mo-Su 00:00-24:00", True),
        ("00:00-23:59", True),
        ("Mo-Fr 00:00-24:00", False),
        ("24/7; Dec 01-Mar 31 off", False),
        ("24/7; PH off", False),
        ('24/7 "by appointment"', False),
        ("Jan-Dec", False),
    ],
)
def test_open_24h_means_all_day_every_day_all_year(value, expected):
    assert summarize_hours(value).is_open_24h is expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("Apr-Oct", True),
        ("May - Sep", True),
        ("Apr 30-Nov 01", True),
        ("Dec-Feb closed", True),
        ("Apr Fr[2]-Oct Su[4]", True),
        ("Jun,Jul,Aug", True),
        ("Jan-Dec", False),
        ("Jan 01-Dec 31", False),
        ("24/7; Dec 24-26 off", False),
        ("08:00-16:00; Jul 08:00-20:00", False),
        ('08:00-16:00 "busy May-Sep"', False),
    ],
)
def test_a_month_range_is_seasonal(value, expected):
    assert summarize_hours(value).is_seasonal is expected


@pytest.mark.parametrize("value", ["24/7; Nov-Mar unknown", "Nov-Mar unknown; 24/7"])
def test_unknown_months_are_an_exception_and_not_the_season(value):
    assert get_text(value) == "Open 24 hours\nNov-Mar: hours not listed"


@pytest.mark.parametrize(
    "value", ["9:00-5:00", "Mo-Fr 08:00-04:30", "7:00-7:00", "8:00-12:00,1:00-5:00"]
)
def test_an_afternoon_time_without_pm_is_malformed(value):
    assert summarize_hours(value) is None


@pytest.mark.parametrize(
    ("value", "expected"),
    [("06:00-02:00", "Daily, 6 AM-2 AM"), ("22:00-06:00", "Daily, 10 PM-6 AM")],
)
def test_a_span_may_end_after_midnight(value, expected):
    assert get_text(value) == expected
