from django.urls import path

from slopeday.office.site import office_site

urlpatterns = [path("", office_site.urls)]
