const pairs = text => text.split(",").map(pair => pair.trim().split("="));

/** The usual short form of each word, mostly as the US Postal Service writes it. */
export const SHORT_FORMS = new Map(
	pairs(`north=n, south=s, east=e, west=w, northeast=ne, northwest=nw, southeast=se, southwest=sw,
	street=st, str=st, saint=st, sainte=ste, fort=ft, mount=mt, mountain=mtn, avenue=ave, av=ave, road=rd,
	boulevard=blvd, drive=dr, lane=ln, court=ct, circle=cir, place=pl, plaza=plz, square=sq, terrace=ter,
	trail=trl, parkway=pkwy, pky=pkwy, highway=hwy, freeway=fwy, expressway=expy, turnpike=tpke, route=rte,
	rt=rte, bypass=byp, causeway=cswy, crossing=xing, alley=aly, cove=cv, point=pt, center=ctr, centre=ctr,
	heights=hts, junction=jct, extension=ext, springs=spgs, creek=crk, ridge=rdg, valley=vly, interstate=i,
	city=cty, village=vlg, township=twp, beach=bch, grove=grv, lake=lk, falls=fls,
	suite=ste, apartment=apt, building=bldg, room=rm, first=1, second=2, third=3, fourth=4, fifth=5, sixth=6,
	seventh=7, eighth=8, ninth=9, tenth=10, eleventh=11, twelfth=12`),
);

/** Each state's code, under that code and under its name in short words. */
export const STATE_CODES = new Map(
	pairs(`alabama=al, alaska=ak, arizona=az, arkansas=ar, california=ca, colorado=co, connecticut=ct,
	delaware=de, district of columbia=dc, florida=fl, georgia=ga, hawaii=hi, idaho=id, illinois=il,
	indiana=in, iowa=ia, kansas=ks, kentucky=ky, louisiana=la, maine=me, maryland=md, massachusetts=ma,
	michigan=mi, minnesota=mn, mississippi=ms, missouri=mo, montana=mt, nebraska=ne, nevada=nv,
	new hampshire=nh, new jersey=nj, new mexico=nm, new york=ny, n carolina=nc, n dakota=nd, ohio=oh,
	oklahoma=ok, oregon=or, pennsylvania=pa, puerto rico=pr, rhode island=ri, s carolina=sc, s dakota=sd,
	tennessee=tn, texas=tx, utah=ut, vermont=vt, virginia=va, washington=wa, w virginia=wv, wisconsin=wi,
	wyoming=wy`).flatMap(([name, code]) => [name, code].map(spelling => [spelling, code.toUpperCase()])),
);
